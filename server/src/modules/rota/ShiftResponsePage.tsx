import type { Shift, ShiftResponse, ShiftStatus } from '@worksprig/core/rota';
import { PageShell } from '../../platform/pages/PageShell';
import { formatRangeInZone } from '../../platform/time/zones';

const STATUS_LABELS: Record<ShiftStatus, string> = {
  assigned: 'Waiting for you',
  accepted: 'Accepted',
  declined: 'Declined',
};

interface ResponseFormProps {
  shifts: Shift[];
  status: ShiftResponse;
  label: string;
}

function ResponseForm({ shifts, status, label }: ResponseFormProps) {
  return (
    <form method="post">
      <input
        type="hidden"
        name="shiftIds"
        value={shifts.map(shift => shift.id).join()}
      />
      <button
        name="status"
        value={status}
        className={`button full-width ${status === 'declined' ? 'secondary' : ''}`}
      >
        {label}
      </button>
    </form>
  );
}

function ShiftCard({ shift, timeZone }: { shift: Shift; timeZone: string }) {
  return (
    <section className={`card shift ${shift.status}`}>
      <div className="shift-heading">
        <h2>{shift.rotaName}</h2>
        <span className="badge">{STATUS_LABELS[shift.status]}</span>
      </div>
      <p className="muted">{formatRangeInZone(shift, timeZone)}</p>
      {shift.hasClash && (
        <p className="alert">This overlaps another of your shifts.</p>
      )}
      <div className="actions">
        {shift.status !== 'declined' && (
          <ResponseForm shifts={[shift]} status="declined" label="Decline" />
        )}
        {shift.status !== 'accepted' && (
          <ResponseForm shifts={[shift]} status="accepted" label="Accept" />
        )}
      </div>
    </section>
  );
}

interface ShiftResponsePageProps {
  businessName: string;
  memberName: string;
  timeZone: string;
  shifts: Shift[];
}

export function ShiftResponsePage({
  businessName,
  memberName,
  timeZone,
  shifts,
}: ShiftResponsePageProps) {
  const unansweredShifts = shifts.filter(shift => shift.status === 'assigned');
  return (
    <PageShell
      title="Your shifts"
      businessName={businessName}
      stylesheets={['rota.css']}
    >
      <section className="card">
        <h1>Shifts for {memberName}</h1>
        <p className="muted">
          {unansweredShifts.length > 0
            ? 'Accept the shifts that you can work.'
            : 'Nothing is waiting for your answer.'}{' '}
          Times are in {timeZone.replaceAll('_', ' ')}.
        </p>
        {unansweredShifts.length > 1 && (
          <ResponseForm
            shifts={unansweredShifts}
            status="accepted"
            label={`Accept all ${unansweredShifts.length}`}
          />
        )}
      </section>
      {shifts.map(shift => (
        <ShiftCard key={shift.id} shift={shift} timeZone={timeZone} />
      ))}
    </PageShell>
  );
}
