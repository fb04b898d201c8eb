import { useAppSelector } from '../store/hooks';

/** The signed-in account, or null. It makes no request; a write that refreshes `me` renews it. */
export const useMe = () => useAppSelector((state) => state.session.user);

export const useSignedIn = () => useAppSelector((state) => state.session.token !== null);
