package systemtest

import (
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"
)

// process is a child that logs to a file and is killed at the end of the test.
type process struct {
	t       testing.TB
	command *exec.Cmd
	logPath string
	exited  chan struct{}
}

func startProcess(t testing.TB, command *exec.Cmd) *process {
	t.Helper()
	logFile, err := os.Create(filepath.Join(t.TempDir(), "output.log"))
	require.NoError(t, err)
	command.Stdout, command.Stderr = logFile, logFile
	if command.SysProcAttr == nil {
		command.SysProcAttr = &syscall.SysProcAttr{}
	}
	// No child outlives a test binary that times out.
	command.SysProcAttr.Pdeathsig = syscall.SIGKILL
	require.NoError(t, command.Start())
	require.NoError(t, logFile.Close())

	child := &process{t: t, command: command, logPath: logFile.Name(), exited: make(chan struct{})}
	go func() {
		defer close(child.exited)
		_ = command.Wait()
	}()
	// The command's context is t.Context(), which ends before the clean-up functions run.
	t.Cleanup(func() { <-child.exited })
	return child
}

func (p *process) readLog() string {
	content, _ := os.ReadFile(p.logPath)
	return string(content)
}

func (p *process) hasExited() bool {
	select {
	case <-p.exited:
		return true
	default:
		return false
	}
}

// waitForLog returns the submatches of pattern once the process has logged it.
func (p *process) waitForLog(pattern string) []string {
	p.t.Helper()
	expression := regexp.MustCompile(pattern)
	require.Eventually(p.t, func() bool { return p.hasExited() || expression.MatchString(p.readLog()) }, waitTimeout, pollInterval)
	require.Regexp(p.t, expression, p.readLog())
	return expression.FindStringSubmatch(p.readLog())
}

// stop requires that the process is still running, and returns its exit code after signal.
func (p *process) stop(signal syscall.Signal) int {
	p.t.Helper()
	require.False(p.t, p.hasExited(), "%s exited by itself:\n%s", p.command.Path, p.readLog())
	require.NoError(p.t, p.command.Process.Signal(signal))
	<-p.exited
	return p.command.ProcessState.ExitCode()
}
