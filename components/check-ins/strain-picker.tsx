import type { ReactNode } from 'react';
import { catalogueStrain, searchStrains, STRAINS } from '@/domain/strains/catalogue';
import { STRAIN_TYPE_NAMES, strainKey } from '@/domain/strains/strain';
import { useRecentStrains } from '@/hooks/check-ins/use-recent-strains';
import { Chip, ChipStrip } from '../ui/chip';
import { Field } from '../ui/field';
import { Icon } from '../ui/icon';
import { SearchField } from '../ui/text-field';

const MOST_SUGGESTIONS = 10;

interface Props {
  value: string;
  error?: string;
  onChange(name: string): void;
}

function hintFor(value: string): string | undefined {
  const key = strainKey(value);
  const known = catalogueStrain(key);
  if (known) return `${STRAIN_TYPE_NAMES[known.type]} · from the catalogue`;
  return key ? 'Not in the catalogue. It will be logged as you typed it.' : undefined;
}

export function StrainPicker({ value, error, onChange }: Props): ReactNode {
  const recent = useRecentStrains();
  const matches = value.trim() === '' && recent.length === 0 ? STRAINS : searchStrains(value, recent);
  const suggestions = matches.filter(({ name }) => name !== value).slice(0, MOST_SUGGESTIONS);
  return (
    <Field label="Strain" aside="Optional" hint={hintFor(value)} error={error}>
      <SearchField
        label="Strain"
        placeholder="Search, or type your own"
        autoCapitalize="words"
        returnKeyType="done"
        value={value}
        onChangeText={onChange}
      />
      {suggestions.length > 0 && (
        <ChipStrip>
          {suggestions.map((strain) => (
            <Chip
              key={strain.id}
              role="button"
              title={strain.name}
              leading={recent.includes(strain) && <Icon name="time-outline" size={16} color="muted" />}
              onPress={() => onChange(strain.name)}
            />
          ))}
        </ChipStrip>
      )}
    </Field>
  );
}
