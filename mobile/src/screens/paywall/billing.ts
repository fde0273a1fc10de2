import { localBilling, type Billing } from '../../platform/billing';
import { appStore } from '../../store/appStore';

export const billing: Billing = localBilling(appStore.api);
