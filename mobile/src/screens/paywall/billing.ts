import { localBilling } from '../../platform/billing';
import { appStore } from '../../store/appStore';

export const billing = localBilling(appStore.api);
