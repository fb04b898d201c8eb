import { useTheme } from '@partiu/app/src/components/ui';
import type { DateTimePickerProps } from '@partiu/app/src/services/device';
import { PickerSheet } from '@partiu/app/src/services/device/PickerSheet';

export function BrowserDateTimePicker(props: DateTimePickerProps) {
  const { colors, dark, radius, space, type } = useTheme();
  return (
    <PickerSheet {...props}>
      {(draft, setDraft) => (
        <input
          type={props.mode}
          aria-label={props.title}
          min={props.minDate}
          max={props.maxDate}
          value={draft}
          onChange={(event) => setDraft(event.target.value)}
          style={{
            padding: space.md,
            border: `1px solid ${colors.edge}`,
            borderRadius: radius.md,
            font: `${type.lead.fontSize}px ${type.lead.fontFamily}`,
            color: colors.text,
            background: colors.card,
            colorScheme: dark ? 'dark' : 'light',
          }}
        />
      )}
    </PickerSheet>
  );
}
