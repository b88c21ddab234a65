import { t } from '../../locales/messages';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { erasuresSeen } from '../../store/state/draftsSlice';
import type { Draft, DraftKind } from '../../types/drafts';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { LinkRow } from '../ui/LinkRow';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { Tile } from '../ui/Tile';
import { draftLook } from './draftWording';

function ErasedNotice({ kind }: { kind: DraftKind }) {
  const dispatch = useAppDispatch();
  const count = useAppSelector(
    ({ drafts }) => drafts.erased.filter((each) => each === kind).length,
  );
  if (!count) return null;
  return (
    <>
      <Notice
        message={t(
          "We removed {count, plural, one {# unsent draft} other {# unsent drafts}}, because the family's records were deleted.",
          { count },
        )}
      />
      <Button kind="quiet" label={t('Dismiss')} onPress={() => dispatch(erasuresSeen())} />
    </>
  );
}

export const useDrafts = (kind: DraftKind): Draft[] =>
  Object.values(useAppSelector((state) => state.drafts.byId)).filter(
    (draft) => draft.kind === kind,
  );

export function UnsentDrafts({ kind, onOpen }: { kind: DraftKind; onOpen: (id: string) => void }) {
  const drafts = useDrafts(kind);
  return (
    <>
      <ErasedNotice kind={kind} />
      {drafts.length > 0 && (
        <Card>
          {drafts.map((draft) => {
            const { detail, icon, tint } = draftLook(draft);
            return (
              <LinkRow
                key={draft.id}
                picture={<Tile icon={icon} tint={tint} size={48} />}
                onPress={() => onOpen(draft.id)}
              >
                <Text variant="strong">{draft.title}</Text>
                <Text variant="small" tone={draft.refusal ? 'danger' : 'muted'}>
                  {detail}
                </Text>
              </LinkRow>
            );
          })}
        </Card>
      )}
    </>
  );
}
