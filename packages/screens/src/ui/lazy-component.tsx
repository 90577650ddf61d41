/**
 * Components whose code the browser downloads on first use; a phone has it in its bundle.
 * `React.lazy` cannot retry a failed download, and Suspense shows a fallback for at least 300 ms.
 */
import {
  useEffect,
  useState,
  type ComponentType,
  type FunctionComponent,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, type ScreenProps } from './screen';
import { Sheet, type SheetProps } from './sheet';
import { ErrorState, LoadingState } from './status-views';

const SPINNER_DELAY_MS = 150;
const RETRY_DELAY_MS = 5000;

type ComponentLoader<Props> = () => Promise<ComponentType<Props>>;

/**
 * `renderPlaceholder` receives `status`: null at first, then a spinner or an error with a retry
 * button. A failed download also repeats by itself, so a small placeholder may leave `status` out.
 */
export function createLazyComponent<Props extends object>(
  loadComponent: ComponentLoader<Props>,
  renderPlaceholder: (status: ReactNode, props: NoInfer<Props>) => ReactNode = status => status
): FunctionComponent<Props> {
  let loadedComponent: ComponentType<Props> | undefined;

  return function LazyComponent(props: Props): ReactNode {
    const { t } = useTranslation();
    const [Component, setComponent] = useState(() => loadedComponent);
    const [hasFailed, setHasFailed] = useState(false);
    const [isSlow, setIsSlow] = useState(false);

    useEffect(() => {
      if (Component) return undefined;
      if (hasFailed) {
        const timer = setTimeout(() => setHasFailed(false), RETRY_DELAY_MS);
        return () => clearTimeout(timer);
      }
      loadComponent().then(
        component => {
          loadedComponent = component;
          setComponent(() => component);
        },
        () => setHasFailed(true)
      );
      const timer = setTimeout(() => setIsSlow(true), SPINNER_DELAY_MS);
      return () => clearTimeout(timer);
    }, [Component, hasFailed]);

    if (Component) return <Component {...props} />;
    if (!hasFailed) return renderPlaceholder(isSlow ? <LoadingState /> : null, props);
    return renderPlaceholder(
      <ErrorState text={t('errors.unavailable')} onRetry={() => setHasFailed(false)} />,
      props
    );
  };
}

export function createLazyScreen<Props extends object>(
  loadComponent: ComponentLoader<Props>,
  { isTab }: Pick<ScreenProps, 'isTab'> = {}
): FunctionComponent<Props> {
  return createLazyComponent(loadComponent, status => (
    <Screen title="…" isTab={isTab}>
      {status}
    </Screen>
  ));
}

/** Opens no sheet until there is a status, because iOS cannot present two modals in one moment. */
export function renderSheetPlaceholder(
  status: ReactNode,
  { onClose }: Pick<SheetProps, 'onClose'>
): ReactNode {
  return (
    status && (
      <Sheet title="…" onClose={onClose}>
        {status}
      </Sheet>
    )
  );
}
