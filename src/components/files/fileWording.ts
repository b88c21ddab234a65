import type { LucideIcon } from 'lucide-react-native';
import FileText from 'lucide-react-native/icons/file-text';
import Film from 'lucide-react-native/icons/film';
import Image from 'lucide-react-native/icons/image';
import { msg, t } from '../../locales/messages';
import { MEGABYTE } from '../../rules/files';
import type { ChildTherapist, FileItem, FileKind } from '../../types/files';
import { counted } from '../ui/counted';
import type { Tint } from '../ui/theme';

export const fileLooks: Record<FileKind, { label: string; icon: LucideIcon; tint: Tint }> = {
  photo: { label: msg('Photo'), icon: Image, tint: 'leaf' },
  video: { label: msg('Video'), icon: Film, tint: 'lilac' },
  document: { label: msg('Document'), icon: FileText, tint: 'sky' },
};

/** "340 KB", "12.5 MB". It rounds up, so that a file over a limit never seems to be within it. */
export const sizeLabel = (bytes: number): string =>
  bytes < MEGABYTE
    ? `${Math.ceil(bytes / 1024)} KB`
    : `${Math.ceil((10 * bytes) / MEGABYTE) / 10} MB`;

export const therapistLabel = ({ displayName, current }: ChildTherapist): string =>
  current ? displayName : `${displayName} (no access without a session)`;

/** Who can see a file, for its owner. */
export function audienceLabel({ sharedWith }: FileItem, therapists: ChildTherapist[]): string {
  if (!sharedWith.length) return t('Only you can see this');
  const names = therapists.filter(({ userId }) => sharedWith.includes(userId)).map(therapistLabel);
  const knowsAll = names.length === sharedWith.length;
  return `Shared with ${knowsAll ? names.join(', ') : counted(sharedWith.length, 'therapist')}`;
}
