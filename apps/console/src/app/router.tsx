import type { ComponentType } from 'react';
import { createBrowserRouter, type RouteObject } from 'react-router';
import { Loading } from '@/components/states';
import { Crashed, NotFound } from './deadEnds';
import { Shell } from './Shell';

function page(path: string, load: () => Promise<ComponentType>): RouteObject {
  return { path, lazy: { Component: load }, HydrateFallback: Loading, ErrorBoundary: Crashed };
}

const pages: RouteObject[] = [];

export const router = createBrowserRouter(
  [{ Component: Shell, ErrorBoundary: Crashed, children: [...pages, { path: '*', Component: NotFound }] }],
  { basename: import.meta.env.BASE_URL },
);
