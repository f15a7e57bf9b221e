"""The system calls that a JVM may make. Every other call fails with ENOSYS."""

import errno
import mmap
import socket
import tempfile

from demitasse.errors import ConfigurationError

_CLONE_THREAD = 0x10000
_PR_SET_NAME = 15
_PR_GET_NAME = 16
_INT_MASK = 0xFFFFFFFF

# libseccomp skips a name that the machine's architecture lacks.
_ALLOWED_CALLS_BY_AREA = {
    "start": "arch_prctl execve prlimit64 getrlimit setrlimit rseq set_robust_list set_tid_address",
    "memory": "brk madvise membarrier mincore mprotect mremap msync munmap",
    "threads": """exit exit_group futex getcpu getpriority gettid restart_syscall sched_getaffinity
        sched_getparam sched_getscheduler sched_yield""",
    "signals": """rt_sigaction rt_sigprocmask rt_sigreturn rt_sigsuspend rt_sigtimedwait
        sigaltstack tgkill""",
    "time": "clock_getres clock_gettime clock_nanosleep gettimeofday nanosleep time times",
    "identity": """getegid geteuid getgid getgroups getpid getppid getrandom getrusage getuid
        sysinfo uname""",
    "descriptors": """close close_range dup dup2 dup3 eventfd2 fcntl flock ioctl lseek pipe pipe2
        pread64 preadv pwrite64 pwritev read readv sendfile write writev""",
    "polling": """epoll_create epoll_create1 epoll_ctl epoll_pwait epoll_wait poll ppoll pselect6
        select""",
    "files": """access chdir chmod copy_file_range faccessat faccessat2 fadvise64 fchdir fchmod
        fchmodat fchown fdatasync fgetxattr flistxattr fstat fstatfs fsync ftruncate getcwd getdents
        getdents64 inotify_add_watch inotify_init inotify_init1 inotify_rm_watch link linkat lstat
        mkdir mkdirat newfstatat open openat readlink readlinkat rename renameat renameat2 rmdir
        stat statfs statx symlink symlinkat umask unlink unlinkat utimensat utimes""",
    "sockets": """accept accept4 bind connect getpeername getsockname getsockopt listen recvfrom
        recvmsg sendmmsg sendmsg sendto setsockopt shutdown""",
}


def compile_filter() -> bytes:
    """Returns the BPF program that bubblewrap's --seccomp option takes."""
    try:
        # Importing it loads libseccomp, which only Linux has.
        import pyseccomp as seccomp
    except (ImportError, RuntimeError) as error:
        raise ConfigurationError("libseccomp was not found. Install libseccomp2.") from error

    def match_bits(index: int, mask: int, value: int) -> object:
        return seccomp.Arg(index, seccomp.MASKED_EQ, mask, value)

    # ENOSYS makes glibc fall back from a newer call, such as clone3, to one that is listed.
    rules = seccomp.SyscallFilter(seccomp.ERRNO(errno.ENOSYS))
    for names in _ALLOWED_CALLS_BY_AREA.values():
        for name in names.split():
            rules.add_rule(seccomp.ALLOW, name)

    # Threads, but no child process.
    rules.add_rule(seccomp.ALLOW, "clone", match_bits(0, _CLONE_THREAD, _CLONE_THREAD))
    rules.add_rule(seccomp.ERRNO(errno.EPERM), "clone", match_bits(0, _CLONE_THREAD, 0))
    for name in ("fork", "vfork"):
        rules.add_rule(seccomp.ERRNO(errno.EPERM), name)

    # Shared anonymous memory would outlive its mapping, and so evade the address-space limit.
    rules.add_rule(seccomp.ALLOW, "mmap", match_bits(3, mmap.MAP_SHARED, 0))
    rules.add_rule(seccomp.ALLOW, "mmap", match_bits(3, mmap.MAP_ANONYMOUS, 0))

    for option in (_PR_SET_NAME, _PR_GET_NAME):
        rules.add_rule(seccomp.ALLOW, "prctl", match_bits(0, _INT_MASK, option))
    for family in (socket.AF_UNIX, socket.AF_INET, socket.AF_INET6):
        rules.add_rule(seccomp.ALLOW, "socket", match_bits(0, _INT_MASK, family))
    rules.add_rule(seccomp.ALLOW, "socketpair", match_bits(0, _INT_MASK, socket.AF_UNIX))

    with tempfile.TemporaryFile() as file:
        rules.export_bpf(file)
        file.seek(0)
        return file.read()
