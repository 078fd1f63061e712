import { ageWords } from '@contract/showWords';
import { ChoiceGroup } from '@/design-system';

const USUAL_LIMITS = [null, 0, 14, 16, 18, 19, 21];

interface Props {
  value: number | null;
  onChange: (ageLimit: number | null) => void;
}

export function AgeLimitField({ value, onChange }: Props) {
  const options = [...new Set([...USUAL_LIMITS, value])].map((limit) => ({
    value: limit,
    label: limit === null ? 'Not stated' : ageWords(limit),
  }));
  return <ChoiceGroup label="Age limit" options={options} value={value} onChange={onChange} />;
}
