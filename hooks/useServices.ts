import { createContext, useContext } from 'react';
import type { AppServices } from '../bootstrap/createAppServices';
import type { UserServices } from '../bootstrap/startUserServices';
import type { Device } from '../device/Device';

export const ServicesContext = createContext<{
  app: AppServices;
  user: UserServices | null;
} | null>(null);

export function useAppServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useAppServices requires a ServicesContext provider');
  }
  return services.app;
}

export function useUserServices(): UserServices {
  const userServices = useContext(ServicesContext)?.user;
  if (!userServices) {
    throw new Error('useUserServices requires a signed-in user');
  }
  return userServices;
}

export function useDevice(): Device {
  return useAppServices().device;
}
