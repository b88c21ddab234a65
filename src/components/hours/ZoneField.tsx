import { msg, t } from '../../locales/messages';
import { useNow } from '../../store/hooks';
import { Field } from '../ui/form/Field';
import { Select } from '../ui/form/Select';
import { deviceZone, otherZoneLabel, zoneLabel } from '../ui/times';

// Phones cannot list the zones that they know. The device's own and the saved one are always added.
const COMMON_ZONES = Object.entries({
  Africa: msg('Cairo Johannesburg Lagos Nairobi'),
  America: msg(
    'Anchorage Bogota Chicago Denver Halifax Los_Angeles Mexico_City New_York Phoenix Sao_Paulo Toronto',
  ),
  Asia: msg(
    'Bangkok Dhaka Dubai Jakarta Karachi Kathmandu Kolkata Manila Riyadh Shanghai Singapore Tokyo',
  ),
  Australia: msg('Adelaide Brisbane Perth Sydney'),
  Europe: msg('Athens Berlin Istanbul Lisbon London Madrid Paris'),
  Pacific: msg('Auckland Honolulu'),
}).flatMap(([region, cities]) => cities.split(' ').map((city) => `${region}/${city}`));

interface Props {
  value: string;
  saved: string | undefined;
  onChange: (zone: string) => void;
}

export function ZoneField({ value, saved, onChange }: Props) {
  const there = otherZoneLabel(useNow(), value);
  const here = deviceZone();
  const options = [...new Set([here, saved ?? here, ...COMMON_ZONES])]
    .map((zone) => ({
      value: zone,
      label: `${zoneLabel(zone)}${zone === here ? ' (this device)' : ''}`,
    }))
    .sort((a, b) => a.label.localeCompare(b.label));

  return (
    <Field
      label={t('Time zone')}
      hint={`Your hours follow its clock changes. Families see them in their own time.${there ? ` It is now ${there}.` : ''}`}
    >
      <Select label={t('Time zone')} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
