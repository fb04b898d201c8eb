import { useOrigin } from '../../hooks/useOrigin';

/** The arguments of the lists that add what is nearby. With no origin they still hold visited venues. */
export function useNearby() {
  const { origin } = useOrigin();
  return { position: { lat: origin?.lat, lng: origin?.lng }, approximate: origin?.approximate };
}
