import type {PhoneStatus} from '../phoneStatus';

const ROLE_LABELS = [
  ['transcriber', 'Recognition'],
  ['translator', 'Translation'],
  ['speaker', 'Speech'],
] as const;

/** Names the engine that serves each step of a turn, in both directions. */
export function EngineTable({status}: {status: PhoneStatus}) {
  const {languageA, languageB, isSampleDialogueOn} = status;
  return (
    <table aria-label="Active engines">
      <thead>
        <tr>
          <td />
          <th scope="col">{`${languageA} → ${languageB}`}</th>
          <th scope="col">{`${languageB} → ${languageA}`}</th>
        </tr>
      </thead>
      <tbody>
        {ROLE_LABELS.map(([role, label]) => (
          <tr key={role}>
            <th scope="row">{label}</th>
            {(['sideA', 'sideB'] as const).map(side => (
              <td key={side}>
                {isSampleDialogueOn && role !== 'speaker' ? (
                  <mark>Sample dialogue</mark>
                ) : (
                  (status[side][role] ?? 'None')
                )}
              </td>
            ))}
          </tr>
        ))}
      </tbody>
    </table>
  );
}
