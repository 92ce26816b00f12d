import * as burnt from 'burnt';
import { Toaster } from 'burnt/web';
import type { ReactNode } from 'react';
import { createPortal } from 'react-dom';
import type { ToastHostProps, ToastKind } from './types';

/** A toast sits in the top bar, between Back and the button at the other end. */
const BAR_BUTTON_WIDTH = 56;

export function toast(title: string, kind: ToastKind = 'done'): void {
  burnt.toast({ title, preset: kind, duration: 3 });
}

/** Outside the app's root, so that toasts are seen and heard above a dialog. They never block a tap. */
export function ToastHost({ dark }: ToastHostProps): ReactNode {
  return createPortal(
    <Toaster
      position="top-center"
      offset={{ top: 6 }}
      mobileOffset={{ top: 6, left: 0, right: 0 }}
      theme={dark ? 'dark' : 'light'}
      toastOptions={{
        style: {
          borderRadius: 12,
          fontSize: 14,
          padding: 12,
          width: 'fit-content',
          maxWidth: `calc(100vw - ${2 * BAR_BUTTON_WIDTH}px)`,
          left: 0,
          right: 0,
          marginInline: 'auto',
          pointerEvents: 'none',
        },
      }}
    />,
    document.body,
  );
}
