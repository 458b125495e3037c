import { findLastPrismPosition } from '@/application/fieldBook/bookingDefaults';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { usePositionReader } from '@/features/location/useLivePosition';
import { useFieldBook } from '@/features/totalStation/useFieldBook';
import type { PlanePoint } from '@/model/geometry';

/** Returns a function that reads where the pole is: at the GPS fix, or at the total station's last stored shot. */
export function usePoleReader(): () => PlanePoint | null {
  const { instrument } = useCurrentProject().capture;
  const readFixPosition = usePositionReader();
  const state = useFieldBook().data;
  if (instrument !== 'totalStation') return readFixPosition;
  return () => (state ? findLastPrismPosition(state.book, state.points) : null);
}
