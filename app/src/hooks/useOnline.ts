import { useAppSelector } from '../store/hooks';

/** False with no signal, and also when the server cannot be reached. */
export const useOnline = () => useAppSelector((state) => state.connection.online);
