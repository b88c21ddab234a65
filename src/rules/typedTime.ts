import { msg, type Message } from '../locales/messages';
import { plainDigits } from '../types/typedText';

type Reading = { minute: number } | { problem: Message };

const PATTERN = /^(\d{1,2})(?:[:.h]?(\d{2}))?h?(?:([ap])\.?m?\.?)?$/;
const NAMES: Record<string, string> = { noon: '12pm', midday: '12pm', midnight: '12am' };

/** Reads "9am", "9.30 pm" or "14:00" as minutes after midnight. It never guesses am or pm. */
export function readTypedTime(typed: string, uses24Hours: boolean): Reading {
  const plain = plainDigits(typed).normalize('NFKC').toLowerCase().replace(/\s/g, '');
  const [, digits, minutes = '0', half] = PATTERN.exec(NAMES[plain] ?? plain) ?? [];
  const hour = Number(digits);
  const minute = ((half ? hour % 12 : hour) + (half === 'p' ? 12 : 0)) * 60 + Number(minutes);

  if (!digits || Number(minutes) > 59 || minute > 1440 || (half && hour > 12)) {
    return {
      problem: uses24Hours
        ? msg('Enter a time such as 14:30.')
        : msg('Enter a time such as 2:30 pm.'),
    };
  }
  if (!half && !uses24Hours && hour <= 12 && !digits.startsWith('0')) {
    return { problem: msg('Add am or pm after {time}.', { time: typed.trim() }) };
  }
  return { minute };
}
