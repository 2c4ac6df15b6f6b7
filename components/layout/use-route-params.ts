import { useRoute, type RouteProp } from '@react-navigation/native';

import type { DetailRouteParams } from '@/constants/routes';

export function useRouteParams<Name extends keyof DetailRouteParams>(): DetailRouteParams[Name] {
  return useRoute<RouteProp<DetailRouteParams, Name>>().params as DetailRouteParams[Name];
}
