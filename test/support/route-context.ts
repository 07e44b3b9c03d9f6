import path from 'node:path';

import { requireContext } from 'expo-router/internal/testing';

/** What Metro's `require.context` gives src/route-context.ts. */
export const routeContext = requireContext(path.resolve('src/app'));
