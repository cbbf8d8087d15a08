import axios from 'axios';
import {useState} from 'react';
import {keychain} from '../phone/services/keychain';

const BALANCES = {
  '5:00': {freeSeconds: 300},
  '0:45': {freeSeconds: 45},
  '0:00': {freeSeconds: 0},
  Pass: {freeSeconds: 0, productId: 'tripPass'},
  Plan: {freeSeconds: 0, productId: 'monthly'},
};

/** Replaces the entitlement on the server, which tells the app over Socket.IO. */
export function BalanceButtons() {
  const [hasFailed, setHasFailed] = useState(false);

  async function replaceBalance(balance: object) {
    const headers = {'X-Install-Id': await keychain.readInstallId()};
    try {
      await axios.put('/dev/balance', balance, {headers});
      setHasFailed(false);
    } catch {
      setHasFailed(true);
    }
  }

  return (
    <>
      <div className="field" role="group" aria-label="Set balance">
        <span>Set balance</span>
        <div className="buttons">
          {Object.entries(BALANCES).map(([label, balance]) => (
            <button key={label} onClick={() => replaceBalance(balance)}>
              {label}
            </button>
          ))}
        </div>
      </div>
      {hasFailed && <p role="alert">The server did not change the balance.</p>}
    </>
  );
}
