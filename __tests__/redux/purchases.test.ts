import {
  selectBalance,
  selectProducts,
  selectRestoreCode,
} from '../../app/redux/selectors/entitlement';
import {refreshEntitlement} from '../../app/redux/thunks/entitlement';
import {
  confirmPurchase,
  loadProducts,
  restorePurchases,
  restoreWithCode,
  startCheckout,
} from '../../app/redux/thunks/purchases';
import {
  buildEntitlement,
  buildPassEntitlement,
  buildPlanEntitlement,
  DAY_MS,
  INSTALL_ID,
} from '../support/factories';
import {
  advanceTime,
  deferNextResult,
  installFakeTimers,
  launchStore,
  type LaunchOptions,
} from '../support/launchStore';

installFakeTimers();

const OTHER_ID = '9a8b7c6d-5e4f-4a3b-8c2d-1e0f9a8b7c6d';
const NETWORK_FAILURE = {ok: false, problem: 'network'} as const;

describe('products', () => {
  test('can be loaded again after a failure', async () => {
    const app = await launchStore();
    app.api.getProducts.mockResolvedValueOnce(NETWORK_FAILURE);
    await app.dispatch(loadProducts());
    expect(app.select(selectProducts)).toEqual({status: 'failed'});

    await app.dispatch(loadProducts());
    expect(app.select(selectProducts)).toMatchObject({
      products: [{id: 'tripPass', amountCents: 499}, {}, {}],
    });
  });

  test('stay loaded when a later request fails', async () => {
    const app = await launchStore();
    await app.dispatch(loadProducts());
    app.api.getProducts.mockResolvedValueOnce(NETWORK_FAILURE);
    await app.dispatch(loadProducts());

    expect(app.select(selectProducts).status).toBe('loaded');
  });
});

describe('checkout', () => {
  test('returns the payment page of the product', async () => {
    const app = await launchStore();

    expect(await app.dispatch(startCheckout('annual'))).toEqual({
      status: 'ready',
      checkoutUrl: 'https://api.test/checkout/orders/annual',
    });
  });

  test.each([
    ['network', 'network'],
    ['server', 'unavailable'],
  ] as const)('reports the problem "%s" as "%s"', async (problem, reason) => {
    const app = await launchStore();
    app.api.createCheckout.mockResolvedValueOnce({ok: false, problem});

    expect(await app.dispatch(startCheckout('annual'))).toEqual({
      status: 'failed',
      reason,
    });
  });

  test('is confirmed when a late webhook arrives', async () => {
    const app = await launchStore();
    await app.dispatch(startCheckout('tripPass'));
    const confirmation = app.dispatch(confirmPurchase());
    await advanceTime(5000);
    app.server.entitlement = buildPassEntitlement();
    await advanceTime(2000);

    expect(await confirmation).toBe('confirmed');
    expect(app.select(selectBalance).passSeconds).toBe(2400);
  });

  test('is confirmed when the socket reported a renewal before the return', async () => {
    const app = await launchStore({entitlement: buildPlanEntitlement()});
    await app.dispatch(startCheckout('monthly'));
    const planRenewsAt = new Date(Date.now() + 60 * DAY_MS).toISOString();
    app.server.entitlement = buildPlanEntitlement({planRenewsAt});
    app.serverEvents.listeners?.onEntitlementChanged();
    await advanceTime();

    expect(await app.dispatch(confirmPurchase())).toBe('confirmed');
  });

  test('stays pending without a webhook, whatever was bought before', async () => {
    const app = await launchStore();
    app.server.entitlement = buildPassEntitlement();
    await app.dispatch(startCheckout('tripPass'));
    const confirmation = app.dispatch(confirmPurchase());
    await advanceTime(20_000);

    expect(await confirmation).toBe('pending');
  });
});

describe('restoring with the own installId', () => {
  test.each([
    ['restored', buildPassEntitlement],
    ['noPurchase', buildEntitlement],
  ])('gives "%s"', async (expectedResult, build) => {
    const app = await launchStore();
    app.server.entitlement = build();

    expect(await app.dispatch(restorePurchases())).toBe(expectedResult);
  });

  test('reports a network failure', async () => {
    const app = await launchStore({entitlement: buildPassEntitlement()});
    app.api.getEntitlement.mockResolvedValueOnce(NETWORK_FAILURE);

    expect(await app.dispatch(restorePurchases())).toBe('network');
  });
});

describe('restoring with a code', () => {
  async function launchWithOtherPlan(options?: LaunchOptions) {
    const app = await launchStore(options);
    app.server.otherEntitlements[OTHER_ID] = buildPlanEntitlement({
      installId: OTHER_ID,
    });
    return app;
  }

  test('adopts a code typed with capitals and stray spaces', async () => {
    const app = await launchWithOtherPlan();
    const code = ` ${OTHER_ID.toUpperCase().replace('-', ' - ')}\n`;

    expect(await app.dispatch(restoreWithCode({code}))).toBe('restored');
    expect(app.keychain.installId).toBe(OTHER_ID);
    expect(app.select(selectBalance).source).toBe('monthly');
    expect(app.serverEvents.connect).toHaveBeenLastCalledWith(
      OTHER_ID,
      expect.anything(),
    );
  });

  test('rejects a malformed code', async () => {
    const app = await launchStore();

    expect(await app.dispatch(restoreWithCode({code: '9a8b'}))).toBe(
      'invalidCode',
    );
  });

  test('does not adopt a code without a current purchase', async () => {
    const app = await launchStore();
    app.server.otherEntitlements[OTHER_ID] = buildEntitlement();

    expect(await app.dispatch(restoreWithCode({code: OTHER_ID}))).toBe(
      'noPurchase',
    );
    expect(app.keychain.installId).toBe(INSTALL_ID);
  });

  test('asks before it replaces a purchase', async () => {
    const app = await launchWithOtherPlan({
      entitlement: buildPassEntitlement(),
    });
    expect(await app.dispatch(restoreWithCode({code: OTHER_ID}))).toBe(
      'confirmReplace',
    );
    expect(app.keychain.installId).toBe(INSTALL_ID);

    expect(
      await app.dispatch(
        restoreWithCode({code: OTHER_ID, shouldReplace: true}),
      ),
    ).toBe('restored');
  });

  test('does not ask about the own code', async () => {
    const app = await launchStore({entitlement: buildPassEntitlement()});

    expect(await app.dispatch(restoreWithCode({code: INSTALL_ID}))).toBe(
      'restored',
    );
  });

  test('changes nothing if the keychain cannot be written', async () => {
    const app = await launchWithOtherPlan();
    app.keychain.writeInstallId.mockRejectedValueOnce(new Error('Locked'));

    expect(await app.dispatch(restoreWithCode({code: OTHER_ID}))).toBe(
      'saveFailed',
    );
    expect(app.select(selectRestoreCode)).toBe(INSTALL_ID);
  });

  test('discards a late response for the previous installId', async () => {
    const app = await launchWithOtherPlan();
    const respond = deferNextResult(app.api.getEntitlement);
    app.dispatch(refreshEntitlement());
    await app.dispatch(restoreWithCode({code: OTHER_ID}));
    await respond();

    expect(app.select(selectBalance).source).toBe('monthly');
  });
});
