export interface ClockInputProps {
  mode: 'date' | 'time';
  label: string;
  value: string;
  onChange: (value: string) => void;
  error?: string;
  /** The earliest and latest date, as `YYYY-MM-DD`. */
  min?: string;
  max?: string;
  /** Lets the value be emptied again. */
  optional?: boolean;
}
