import { runPurchaseCommand } from './lib/purchaseCommand';
import { grantPurchase } from './lib/purchases';

void runPurchaseCommand('purchase:grant', grantPurchase);
