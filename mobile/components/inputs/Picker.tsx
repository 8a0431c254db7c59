import { useState } from 'react';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Row } from '@/components/rows/Row';
import { RowGroup } from '@/components/rows/RowGroup';
import { Sheet } from '@/components/sheets/Sheet';
import { Icon } from '@/components/text/Icon';
import { feelSelection } from '@/services/display/haptics';

interface PickerProps<Value> {
  label: string;
  value: Value;
  options: readonly Value[];
  describe: (option: Value) => { label: string; detail?: string; leading?: ReactNode };
  onChange: (value: Value) => void;
}

/** A row of a `RowGroup` that opens its options in a sheet. */
export function Picker<Value extends string>(props: PickerProps<Value>) {
  const { label, value, options, describe, onChange } = props;
  const [open, setOpen] = useState(false);
  const choose = (option: Value): void => {
    feelSelection();
    onChange(option);
    setOpen(false);
  };
  return (
    <>
      <Row
        caption={label}
        label={describe(value).label}
        trailing={<Icon name="chevron-down" />}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      />
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <RowGroup role="radiogroup" aria-label={label}>
            {options.map((option) => (
              <Row
                key={option}
                {...describe(option)}
                selected={option === value}
                onPress={() => choose(option)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
