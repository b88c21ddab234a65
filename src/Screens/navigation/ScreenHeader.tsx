import type { ComponentProps } from 'react';
import { Header } from '../../components/ui/Header';
import { OfflineBanner } from '../../components/offline/OfflineBanner';

export function ScreenHeader(props: ComponentProps<typeof Header>) {
  return (
    <>
      <Header {...props} />
      <OfflineBanner />
    </>
  );
}
