import { formatPhone } from '@himma/contract';
import { useEffect, useState } from 'react';
import { testLogins } from '../../demo/people';

/** The newest items of a dev route, read while the panel is in view. */
function useLatest<T>(url: string, count: number) {
  const [items, setItems] = useState<T[]>([]);
  useEffect(() => {
    const timer = setInterval(async () => {
      if (document.getElementById('panel')!.checkVisibility()) {
        const reply = await fetch(url).catch(() => null);
        if (reply?.ok) {
          setItems((await reply.json()).items.slice(-count).reverse());
        }
      }
    }, 1000);
    return () => clearInterval(timer);
  }, [url, count]);
  return items;
}

export function Panel({ apiUrl }: { apiUrl: string }) {
  const codes = useLatest<{ phone: string; code: string }>(
    `${apiUrl}/dev/codes`,
    3,
  );
  const pushes = useLatest<{ title: string; body: string }>(
    `${apiUrl}/dev/pushes`,
    4,
  );
  return (
    <>
      <h1>Himma</h1>
      <p>
        A development build. Every person and case in the demo data is made up,
        and no SMS, push or money leaves this machine.
      </p>
      <h2>Test logins</h2>
      <ul>
        {Object.values(testLogins).map(({ phone, role }) => (
          <li key={phone}>
            {role} <b>{formatPhone(phone)}</b>
          </li>
        ))}
      </ul>
      <h2>Latest codes</h2>
      <ul>
        {codes.map(({ phone, code }) => (
          <li key={phone}>
            {formatPhone(phone)} <b>{code}</b>
          </li>
        ))}
      </ul>
      <h2>Latest pushes</h2>
      <ul>
        {pushes.map(({ title, body }, at) => (
          <li key={at} dir="auto">
            <b>{title}</b> {body}
          </li>
        ))}
      </ul>
    </>
  );
}
