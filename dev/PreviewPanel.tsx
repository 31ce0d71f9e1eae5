import { useEffect, useState } from 'react';
import { endSession, startSession } from '@/store/session';

const POLL_INTERVAL_MS = 2000;

interface TestLogins {
  logins: Record<string, { label: string; phone: string }>;
  password: string;
  clinicCode: string;
}

/** Polls `url`, so that the panel also loads when the API starts after the page. */
function usePolledJson<Body>(url: string): Body | undefined {
  const [body, setBody] = useState<Body>();
  useEffect(() => {
    const fetchBody = () =>
      fetch(url)
        .then((response) => response.json())
        .then(setBody, () => setBody(undefined));
    void fetchBody();
    const timer = setInterval(fetchBody, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [url]);
  return body;
}

export function PreviewPanel({ apiUrl }: { apiUrl: string }) {
  const testLogins = usePolledJson<TestLogins>(`${apiUrl}/dev/test-logins`);
  const sms = usePolledJson<{ code: string | null }>(`${apiUrl}/dev/sms-codes`);
  if (!testLogins) return <p>Waiting for the API at {apiUrl}</p>;

  const signIn = async (phone: string) => {
    const response = await fetch(`${apiUrl}/auth/login`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ phone, password: testLogins.password }),
    });
    const body = await response.json();
    if (!response.ok) return alert(body.message);
    endSession('signed_out');
    startSession({ token: body.token, userId: body.user.id });
  };

  return (
    <>
      <h2>Test logins</h2>
      {Object.values(testLogins.logins).map(({ label, phone }) => (
        <button key={phone} onClick={() => signIn(phone)}>
          {label}
          <small>{phone}</small>
        </button>
      ))}
      <p>Password: {testLogins.password}</p>
      <p>Clinic code: {testLogins.clinicCode}</p>
      <h2>Last SMS code</h2>
      <p>{sms?.code ?? 'None yet'}</p>
      <h2>Sample photo</h2>
      <a href={`${apiUrl}/dev/sample-photo.jpg`}>
        Download a synthetic face
        <small>Pick it from the camera screen’s gallery button.</small>
      </a>
    </>
  );
}
