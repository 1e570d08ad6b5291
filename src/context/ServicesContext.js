import { createContext, useContext } from 'react';

/** Holds the services that the entry point hands to <App>, and the API client without a token. */
export const ServicesContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext);
}
