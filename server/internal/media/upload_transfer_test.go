package media_test

import (
	"bufio"
	"bytes"
	"errors"
	"io"
	"net"
	"net/http"
	"strings"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"porchlight/server/internal/app/apptest"
	"porchlight/server/internal/media/filestore"
	"porchlight/server/internal/media/mediatest"
)

// callbackReader is an empty reader that runs its function when a transfer reaches it.
type callbackReader func() error

func (r callbackReader) Read([]byte) (int, error) { return 0, r() }

// faultyFile fails a write or a sync with the error that is set.
type faultyFile struct {
	filestore.File
	writeError, syncError error
}

func (f faultyFile) Write(data []byte) (int, error) {
	count, err := f.File.Write(data)
	return count, errors.Join(err, f.writeError)
}

func (f faultyFile) Sync() error { return errors.Join(f.File.Sync(), f.syncError) }

// interceptCreateFile passes each file that the server creates through intercept.
func (f fixture) interceptCreateFile(intercept func(path string, file filestore.File) filestore.File) {
	createFile := f.App.Files.CreateFile
	f.App.Files.CreateFile = func(path string) (filestore.File, error) {
		file, err := createFile(path)
		return intercept(path, file), err
	}
}

// newPausedUpload returns the upload of a video that pauses, once the server has created its file,
// to run action.
func (f fixture) newPausedUpload(action func() error) *http.Request {
	created := make(chan struct{})
	f.interceptCreateFile(func(_ string, file filestore.File) filestore.File {
		close(created)
		return file
	})
	video := mediatest.OpenLargeVideo(1 << 20)
	return f.newUploadRequest(io.MultiReader(io.LimitReader(video, 512<<10), callbackReader(func() error {
		<-created
		return action()
	}), video))
}

func (f fixture) dialServer(t *testing.T) net.Conn {
	connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", strings.TrimPrefix(f.URL, "http://"))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, connection.Close()) })
	return connection
}

func TestUploadLeavesTheConnectionReusable(t *testing.T) {
	f := startFixture(t)
	connection := f.dialServer(t)
	responses := bufio.NewReader(connection)

	for range 3 {
		request := f.newUploadRequest(bytes.NewReader(f.photo))
		// The multipart reader stops at the closing boundary and leaves this epilogue unread.
		request.Body = io.NopCloser(io.MultiReader(request.Body, mediatest.PadContent(nil, 16<<10)))
		require.NoError(t, request.Write(connection))

		response, err := http.ReadResponse(responses, request)
		require.NoError(t, err)
		require.NoError(t, response.Body.Close())
		require.Equal(t, 201, response.StatusCode)
	}
}

func TestUploadChecksThePostingPolicyBeforeTheFileArrives(t *testing.T) {
	f := startFixture(t)
	f.admin.UpdateGroup(f.groupID, apptest.Object{"postingPolicy": "admins"})
	stalledContent := callbackReader(func() error {
		<-t.Context().Done()
		return io.EOF
	})

	f.sender.Send(f.newUploadRequest(stalledContent)).RequireError(403, "posting_forbidden")
}

func TestUploadRefusalReachesAClientThatReadsOnlyAfterSending(t *testing.T) {
	f := startFixture(t)
	f.admin.UpdateGroup(f.groupID, apptest.Object{"postingPolicy": "admins"})
	request := f.newUploadRequest(mediatest.OpenLargeVideo(30 << 20))
	connection := f.dialServer(t)

	require.NoError(t, request.Write(connection))

	statusLine, err := bufio.NewReader(connection).ReadString('\n')
	require.NoError(t, err)
	require.Equal(t, "HTTP/1.1 403 Forbidden\r\n", statusLine)
}

func TestUploadRefusesAMemberWhoIsRemovedDuringTheTransfer(t *testing.T) {
	f := startFixture(t)

	f.sender.Send(f.newPausedUpload(func() error {
		f.admin.RemoveMember(f.groupID, f.sender)
		return io.EOF
	})).RequireError(404, "not_found")

	require.Empty(t, f.ListMediaFiles())
}

func TestUploadSurvivesAPurgeDuringTheTransfer(t *testing.T) {
	f := startFixture(t)

	f.sender.Send(f.newPausedUpload(func() error {
		f.AdvanceClock(48 * time.Hour)
		return io.EOF
	})).RequireStatus(201)

	require.Len(t, f.ListMediaFiles(), 1)
}

func TestInterruptedUploadLeavesNoFile(t *testing.T) {
	f := startFixture(t)

	response, err := http.DefaultClient.Do(f.newPausedUpload(func() error { return net.ErrClosed }))
	if err == nil {
		require.NoError(t, response.Body.Close())
	}

	require.Error(t, err)
	require.Eventually(t, func() bool { return len(f.ListMediaFiles()) == 0 }, 30*time.Second, time.Millisecond)
}

func TestUploadToAFullDiskLeavesNoFile(t *testing.T) {
	for name, testCase := range map[string]struct {
		pathSuffix string
		fault      faultyFile
	}{
		"write of the file":      {".partial", faultyFile{writeError: syscall.ENOSPC}},
		"write of the thumbnail": {".thumbnail.partial", faultyFile{writeError: syscall.EDQUOT}},
		"sync of the thumbnail":  {".thumbnail.partial", faultyFile{syncError: syscall.ENOSPC}},
	} {
		t.Run(name, func(t *testing.T) {
			f := startFixture(t)
			f.interceptCreateFile(func(path string, file filestore.File) filestore.File {
				if !strings.HasSuffix(path, testCase.pathSuffix) {
					return file
				}
				return faultyFile{File: file, writeError: testCase.fault.writeError, syncError: testCase.fault.syncError}
			})

			f.sender.PostMedia(f.groupID, f.photo).RequireError(507, "storage_full")

			require.Empty(t, f.ListMediaFiles())
		})
	}
}

func TestUploadCommitsNoRowWhenTheSyncFails(t *testing.T) {
	f := startFixture(t)
	f.interceptCreateFile(func(_ string, file filestore.File) filestore.File {
		return faultyFile{File: file, syncError: syscall.EIO}
	})

	f.sender.PostMedia(f.groupID, f.photo).RequireError(500, "internal_error")

	var rowCount int
	require.NoError(t, f.Pool.QueryRow(t.Context(), "SELECT count(*) FROM media").Scan(&rowCount))
	require.Zero(t, rowCount)
}
