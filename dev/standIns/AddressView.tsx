import {useEffect, useEffectEvent, type ReactNode} from 'react';
import {Placard} from '@components/molecules';
import type {SiteViewProps} from '@services/views';

/** Government sites refuse to be framed, so a browser shows the address and loads nothing. */
export function AddressView({url, onShown}: SiteViewProps): ReactNode {
  const show = useEffectEvent(onShown);
  useEffect(() => show({url, canGoBack: false}), [url]);
  return (
    <Placard
      icon="bank-outline"
      title="A phone shows the site here"
      body={`${url}\nChoose Open in browser to visit it.`}
    />
  );
}
