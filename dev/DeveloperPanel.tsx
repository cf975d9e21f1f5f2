import type { ReactNode } from 'react';

import { FAULT_LABELS, isFaultEnabled, setFaultEnabled, type Fault } from './faults';
import { SAMPLES, type Sample } from './samples/samples';

export function DeveloperPanel({
  currentSample,
}: {
  currentSample: Sample | undefined;
}): ReactNode {
  return (
    <aside className="developer-panel" aria-label="Developer panel">
      <h2>Diary</h2>
      <a href="?" aria-current={currentSample === undefined}>
        Stored in this browser
      </a>
      {SAMPLES.map(sample => (
        <a
          key={sample.name}
          href={`?sample=${sample.name}`}
          aria-current={sample === currentSample}
        >
          {sample.label}
        </a>
      ))}
      <h2>Faults</h2>
      {(Object.keys(FAULT_LABELS) as Fault[]).map(fault => (
        <label key={fault}>
          <input
            type="checkbox"
            defaultChecked={isFaultEnabled(fault)}
            onChange={event => setFaultEnabled(fault, event.target.checked)}
          />{' '}
          {FAULT_LABELS[fault]}
        </label>
      ))}
    </aside>
  );
}
