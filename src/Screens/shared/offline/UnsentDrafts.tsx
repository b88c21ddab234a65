import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import PenLine from 'lucide-react-native/icons/pen-line';
import { Card } from '../../../components/Card';
import { LinkRow } from '../../../components/LinkRow';
import { Text } from '../../../components/Text';
import { Tile } from '../../../components/Tile';
import { useAppSelector } from '../../../store/hooks';
import type { Draft, DraftKind } from '../../../types/drafts';

function lookOf({ refusal, outgoing }: Draft) {
  if (refusal) return { icon: CircleAlert, tint: 'coral', state: `Not sent. ${refusal}` } as const;
  return outgoing
    ? ({ icon: Clock, tint: 'marigold', state: "Waiting to send when you're online" } as const)
    : ({ icon: PenLine, tint: 'sand', state: 'Draft, not sent yet' } as const);
}

export const useDrafts = (kind: DraftKind): Draft[] =>
  Object.values(useAppSelector((state) => state.drafts.byId)).filter(
    (draft) => draft.kind === kind,
  );

export function UnsentDrafts({ kind, onOpen }: { kind: DraftKind; onOpen: (id: string) => void }) {
  const drafts = useDrafts(kind);
  if (!drafts.length) return null;

  return (
    <Card>
      {drafts.map((draft) => {
        const { state, ...tile } = lookOf(draft);
        return (
          <LinkRow
            key={draft.id}
            picture={<Tile {...tile} size={48} />}
            onPress={() => onOpen(draft.id)}
          >
            <Text variant="strong">{draft.title}</Text>
            <Text variant="small" tone={draft.refusal ? 'danger' : 'muted'}>
              {state}
            </Text>
          </LinkRow>
        );
      })}
    </Card>
  );
}
