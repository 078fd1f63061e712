import { PALETTES } from '@contract/palette';
import { Switch } from 'react-native';
import { usePalette } from '../theme';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

// White in both themes, since it overhangs its track. react-native-web has a separate prop for it when on.
const THUMB = { thumbColor: PALETTES.dark.ink, activeThumbColor: PALETTES.dark.ink };

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled, ...row }: Props) {
  const palette = usePalette();
  return (
    <ListRow
      {...row}
      trailing={
        <Switch
          aria-label={row.title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={{ false: palette.outline, true: palette.accentInk }}
          ios_backgroundColor={palette.outline}
          style={{ alignSelf: 'center' }}
          {...THUMB}
        />
      }
    />
  );
}
