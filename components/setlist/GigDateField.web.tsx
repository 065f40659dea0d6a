import { useState, type CSSProperties, type ReactNode } from 'react';

import { FieldFrame } from '@/components/ui/FieldFrame';
import { paperPalette } from '@/constants/colors';
import { typography } from '@/constants/typography';

import type { GigDateFieldProps } from './GigDateField';

/** The browser's own date input, since datetimepicker draws nothing on the web. */
export function GigDateField({ value, onChange, error }: GigDateFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label="Gig date" error={error} isFocused={isFocused}>
      <input
        type="date"
        aria-label="Gig date"
        max="9999-12-31"
        value={value}
        onChange={(event) => onChange(event.target.value)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={{ ...inputStyle, color: value ? paperPalette.text : paperPalette.muted }}
      />
    </FieldFrame>
  );
}

const inputStyle: CSSProperties = {
  flex: 1,
  minWidth: 0,
  alignSelf: 'stretch',
  padding: 0,
  border: 0,
  outline: 0,
  background: 'none',
  font: `${typography.body.fontSize}px -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, sans-serif`,
};
