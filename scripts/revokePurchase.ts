import { runPurchaseCommand } from './lib/purchaseCommand';
import { revokePurchase } from './lib/purchases';

void runPurchaseCommand('purchase:revoke', revokePurchase);
