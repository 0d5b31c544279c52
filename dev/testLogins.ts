export const TEST_PASSWORD = 'impec-demo';

export const TEST_LOGINS = {
  manager: { email: 'camille@impec.test', displayName: 'Camille' },
  staff: { email: 'yanis@impec.test', displayName: 'Yanis' },
  secondStaff: { email: 'ines@impec.test', displayName: 'Inès' },
};
