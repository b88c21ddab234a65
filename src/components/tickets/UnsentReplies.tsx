import { ticketIdOf } from '../../store/offline/replyDraftId';
import { UnsentDrafts } from '../offline/UnsentDrafts';
import { useNavigator } from '../navigation/useNavigator';

export function UnsentReplies() {
  const navigator = useNavigator();
  return (
    <UnsentDrafts
      kind="reply"
      onOpen={(draftId) => navigator.navigate('Ticket', { id: ticketIdOf(draftId) })}
    />
  );
}
