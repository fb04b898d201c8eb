import type { Attendance } from '@partiu/contract';
import { useAction } from '../../hooks/useAction';
import { useSetAttendanceMutation } from '../../services/api/floor';

export function useMarkAttendance(id: string, onMarked?: () => void) {
  const [setAttendance] = useSetAttendanceMutation();
  return useAction(async (attendance: Attendance | null) => {
    await setAttendance({ id, attendance }).unwrap();
    onMarked?.();
  });
}
