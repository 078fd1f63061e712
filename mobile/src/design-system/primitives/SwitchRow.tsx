import { Switch } from 'react-native';
import { usePalette } from '../theme';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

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
  // react-native-web alone has a separate prop for the thumb of a switch that is on.
  const thumb = { thumbColor: palette.raised, activeThumbColor: palette.raised };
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
          {...thumb}
        />
      }
    />
  );
}
