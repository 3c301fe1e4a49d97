export interface CalendarEvent {
  title: string;
  location: string;
  startTime: Date;
  endTime: Date;
}

export interface Calendar {
  /** Opens the system's event editor. Android reports `unknown`. Rejects if there is no editor. */
  openEventEditor: (event: CalendarEvent) => Promise<'saved' | 'cancelled' | 'unknown'>;
}

/** The system picker is open while the component is mounted. Values are in local time. */
export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'datetime';
  initialValue: Date;
  minValue?: Date;
  maxValue?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}
