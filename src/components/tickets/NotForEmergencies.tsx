import { t } from '../../locales/messages';
import { Notice } from '../ui/Notice';

export function NotForEmergencies() {
  return (
    <Notice
      kind="warning"
      message={t(
        'Support is not for emergencies. If a child is in danger or needs a doctor now, call your local emergency number.',
      )}
    />
  );
}
