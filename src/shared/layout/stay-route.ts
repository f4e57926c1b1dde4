import type { Href } from 'expo-router';

/** Returns the route of the editor for a stored stay. */
export function getStayRoute(stayId: string): Href {
  return { pathname: '/stay/[id]', params: { id: stayId } };
}
