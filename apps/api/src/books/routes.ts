import type { Route } from '../http/route';

export const booksRoutes: Route[] = [];
