/* global document, fetch */
// The page calls the same endpoints as the app, so deletion has one set of rules and limits.

const [emailStep, codeStep, done, problem] = ['email-step', 'code-step', 'done', 'problem'].map(
  (id) => document.getElementById(id),
);

async function call(method, path, body, token) {
  const headers = {
    'content-type': 'application/json',
    ...(token && { authorization: `Bearer ${token}` }),
  };
  const response = await fetch(path, { method, headers, body: JSON.stringify(body) });
  if (!response.ok) throw await response.json();
  return response;
}

function onSubmit(form, next, work) {
  form.addEventListener('submit', async (event) => {
    event.preventDefault();
    const button = form.querySelector('button');
    button.disabled = true;
    problem.textContent = '';
    button.before(problem);
    try {
      await work(emailStep.elements.email.value);
      form.hidden = true;
      next.hidden = false;
      (next.querySelector('input') ?? next).focus();
    } catch ({ code }) {
      problem.textContent = problem.dataset[String(code).toLowerCase()] ?? problem.dataset.other;
    }
    button.disabled = false;
  });
}

onSubmit(emailStep, codeStep, (email) =>
  call('POST', 'auth/code', { email, language: document.documentElement.lang }),
);

onSubmit(codeStep, done, async (email) => {
  const session = await call('POST', 'auth/session', { email, code: codeStep.elements.code.value });
  await call('DELETE', 'me', undefined, (await session.json()).token);
});
