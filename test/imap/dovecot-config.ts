interface DovecotSettings {
  directory: string;
  port: number;
  user: string;
  group: string;
}

/** Dovecot 2.3 syntax. One unprivileged user runs every service, so none needs a chroot. */
export function buildDovecotConfig({ directory, port, user, group }: DovecotSettings): string {
  return `
protocols = imap
listen = 127.0.0.1
base_dir = ${directory}/run
state_dir = ${directory}/state
log_path = ${directory}/dovecot.log
default_login_user = ${user}
default_internal_user = ${user}
default_internal_group = ${group}
first_valid_uid = 1
auth_failure_delay = 0
mail_location = maildir:~/Maildir
ssl = required
ssl_cert = <${directory}/certificate.pem
ssl_key = <${directory}/key.pem

passdb {
  driver = passwd-file
  args = ${directory}/users/%u
}
userdb {
  driver = static
  args = uid=${user} gid=${group} home=${directory}/home/%u allow_all_users=yes
}
service anvil {
  chroot =
  unix_listener anvil-auth-penalty {
    mode = 0
  }
}
service imap-login {
  chroot =
  inet_listener imap {
    port = 0
  }
  inet_listener imaps {
    port = ${port}
  }
}
`;
}
