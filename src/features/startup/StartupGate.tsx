import { useQuery } from '@tanstack/react-query';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';

import { FatalErrorScreen } from '@/features/startup/FatalErrorScreen';
import { prepareApp } from '@/features/startup/prepare-app';
import { DatabaseVersionError } from '@/lib/database/errors';
import { useServices } from '@/lib/use-services';
import { useFontsReady } from '@/theme/use-fonts-ready';

/** Keeps the splash screen until the fonts and the stored data are ready. */
export function StartupGate({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const areFontsReady = useFontsReady();
  const startup = useQuery({
    queryKey: ['startup'],
    queryFn: () => prepareApp(services).then(() => true),
    // A static query ignores invalidation.
    staleTime: 'static',
  });
  const isSettled = areFontsReady && !startup.isPending;

  useEffect(() => {
    if (isSettled) hideSplashScreen();
  }, [isSettled]);

  if (!isSettled) return null;
  if (startup.isSuccess) return children;

  const cause = startup.error instanceof DatabaseVersionError ? 'outdatedApp' : 'storage';
  return <FatalErrorScreen cause={cause} onRetry={startup.refetch} />;
}
