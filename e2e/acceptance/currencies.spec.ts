import { expect, test } from '@playwright/test';
import * as serverCurrencies from '../../server/src/modules/wallet/currencies';
import * as appMoney from '../../src/utils/money';

test('the app and the server give each currency the same minor unit', () => {
  const differingCodes = Intl.supportedValuesOf('currency').filter(
    (code) => appMoney.getFractionDigitCount(code) !== serverCurrencies.getFractionDigitCount(code),
  );

  expect(differingCodes).toEqual([]);
});
