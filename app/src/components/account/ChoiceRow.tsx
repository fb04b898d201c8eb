import { useState } from 'react';
import { Panel, PanelRow, Sheet, type IconName } from '../ui';

interface Props<Value> {
  icon: IconName;
  title: string;
  options: { value: Value; title: string; subtitle?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A setting that shows its value, and its choices in a sheet. */
export function ChoiceRow<Value extends string>({
  icon,
  title,
  options,
  value,
  onChange,
}: Props<Value>) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <PanelRow
        icon={icon}
        title={title}
        subtitle={options.find((option) => option.value === value)?.title}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title={title}>
        <Panel>
          {options.map((option) => (
            <PanelRow
              key={option.value}
              title={option.title}
              subtitle={option.subtitle}
              selected={option.value === value}
              onPress={() => {
                setOpen(false);
                onChange(option.value);
              }}
            />
          ))}
        </Panel>
      </Sheet>
    </>
  );
}
