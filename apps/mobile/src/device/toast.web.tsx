import * as burnt from 'burnt';
import { Toaster } from 'burnt/web';
import type { ReactNode } from 'react';
import { createPortal } from 'react-dom';
import type { ToastHostProps, ToastKind } from './types';

export function toast(title: string, kind: ToastKind = 'done'): void {
  burnt.toast({ title, preset: kind, duration: 3 });
}

/** Outside the app's root, so that toasts are seen and heard above a dialog. They never block a tap. */
export function ToastHost({ dark }: ToastHostProps): ReactNode {
  return createPortal(
    <Toaster
      position="top-center"
      theme={dark ? 'dark' : 'light'}
      toastOptions={{ style: { borderRadius: 12, fontSize: 14, pointerEvents: 'none' } }}
    />,
    document.body,
  );
}
