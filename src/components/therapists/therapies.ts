import Blocks from 'lucide-react-native/icons/blocks';
import Hand from 'lucide-react-native/icons/hand';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Music from 'lucide-react-native/icons/music';
import type { SupportArea, TherapyType } from '../../types/therapists';
import type { TagLook } from '../ui/Tag';

export const therapyLooks: Record<TherapyType, Required<TagLook>> = {
  speech: { label: 'Speech', tint: 'sky', icon: MessageCircle },
  occupational: { label: 'Occupational', tint: 'leaf', icon: Hand },
  behavioral: { label: 'Behavioral', tint: 'lilac', icon: HeartHandshake },
  play: { label: 'Play', tint: 'marigold', icon: Blocks },
  music_dance: { label: 'Music and dance', tint: 'coral', icon: Music },
};

export const therapyName = (type: TherapyType): string => `${therapyLooks[type].label} therapy`;

export const therapyOptions = Object.entries(therapyLooks).map(([value, { label, icon }]) => ({
  value: value as TherapyType,
  label,
  icon,
}));

export const supportAreaLabels: Record<SupportArea, string> = {
  conditions: 'Managing conditions',
  mental_behavioral: 'Mental and behavioral health',
  physical_rehab: 'Physical therapy and rehabilitation',
  healthcare: 'General child healthcare',
};

export const supportAreaOptions = Object.entries(supportAreaLabels).map(([value, label]) => ({
  value: value as SupportArea,
  label,
}));
