export const auth = {
  welcome: {
    title: 'Sua noite começa\u00a0aqui',
    message:
      'Veja o que está rolando por perto, garanta a mesa ou o nome na lista e ganhe pontos a cada visita.',
    lookAround: 'Dar uma olhada primeiro',
  },
  email: {
    title: 'Qual seu e-mail?',
    message: 'A gente manda um código de 6 dígitos. Nada de senha para decorar.',
    label: 'E-mail',
    placeholder: 'voce@exemplo.com',
    send: 'Enviar código',
  },
  code: {
    title: 'Digite o código',
    message: 'Enviamos para {{email}}. Se não chegar, dá uma olhada no spam.',
    label: 'Código de 6 dígitos',
    confirm: 'Confirmar',
    resend: 'Reenviar código',
    resendIn: 'Reenviar em {{seconds}} s',
    resent: 'Mandamos um código novo.',
  },
  name: {
    title: 'Como a gente te chama?',
    message: 'É o nome que os lugares veem nas suas reservas.',
    label: 'Seu nome',
    accept: 'Tenho 18 anos ou mais e aceito os termos de uso e o aviso de privacidade.',
    mustAccept: 'Marque para continuar.',
    terms: 'Termos de uso',
    privacy: 'Aviso de privacidade',
    finish: 'Partiu!',
    otherAccount: 'Usar outro e-mail',
  },
};
