/** The `Badge` and `Notice` props of each application status and closure reason. */
export const STATUS_STYLES = {
  invited: { tone: 'warning', icon: 'mail' },
  applied: { tone: 'accent', icon: 'checkmark' },
  accepted: { tone: 'accent', icon: 'checkmark-done' },
  booked: { tone: 'success', icon: 'checkmark-circle' },
  worked: { tone: 'success', icon: 'checkmark-circle' },
  reopened: { tone: 'accent', icon: 'refresh' },
  declined: { tone: 'accent', icon: 'close-circle' },
  teacher_withdrew: { tone: 'accent', icon: 'arrow-undo' },
  overlapping_booking: { tone: 'accent', icon: 'arrow-undo' },
  teacher_unavailable: { tone: 'accent', icon: 'arrow-undo' },
  released: { tone: 'warning', icon: 'exit' },
  job_filled: { tone: 'warning', icon: 'people' },
  job_cancelled: { tone: 'warning', icon: 'close-circle' },
  job_ended: { tone: 'warning', icon: 'time' },
};
