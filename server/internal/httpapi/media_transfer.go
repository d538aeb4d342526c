package httpapi

import (
	"io"
	"time"
)

// transferIdleTimeout ends a file transfer that makes no progress. One that does has no time limit.
const transferIdleTimeout = 2 * time.Minute

// connectionDeadlines is implemented by http.ResponseController and net.Conn. Deadlines are
// compared with the operating system's time, so they do not use the injected clock.
type connectionDeadlines interface {
	SetReadDeadline(deadline time.Time) error
	SetWriteDeadline(deadline time.Time) error
}

// idleTimeoutReader renews the connection's read deadline before each read.
type idleTimeoutReader struct {
	reader     io.Reader
	connection connectionDeadlines
}

func (r idleTimeoutReader) Read(buffer []byte) (int, error) {
	if err := r.connection.SetReadDeadline(time.Now().Add(transferIdleTimeout)); err != nil {
		return 0, err
	}
	return r.reader.Read(buffer)
}

// idleTimeoutWriter renews the connection's write deadline before each write.
type idleTimeoutWriter struct {
	writer     io.Writer
	connection connectionDeadlines
}

func (w idleTimeoutWriter) Write(data []byte) (int, error) {
	if err := w.connection.SetWriteDeadline(time.Now().Add(transferIdleTimeout)); err != nil {
		return 0, err
	}
	return w.writer.Write(data)
}
