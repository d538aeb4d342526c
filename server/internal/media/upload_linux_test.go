package media_test

import (
	"os"
	"regexp"
	"runtime/debug"
	"strconv"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"porchlight/server/internal/app/apptest"
	"porchlight/server/internal/media/mediatest"
)

// BenchmarkFourSimultaneousUploads reports how far four 100 MB uploads raise the peak resident
// memory. The clients run in the same process, so the figure is an upper bound for the server.
func BenchmarkFourSimultaneousUploads(b *testing.B) {
	const uploadCount, sizeBytes = 4, 100 << 20
	admin := apptest.StartServer(b).CreateAdmin("Ana")
	groupID := admin.CreateGroup("Family")
	debug.FreeOSMemory()
	// Writing 5 resets the peak to the current value; see proc_pid_clear_refs(5).
	require.NoError(b, os.WriteFile("/proc/self/clear_refs", []byte("5"), 0o200))
	baselineMegabytes := readPeakResidentMegabytes(b)

	b.SetBytes(uploadCount * sizeBytes)
	for b.Loop() {
		var uploads sync.WaitGroup
		for range uploadCount {
			uploads.Go(func() {
				upload := apptest.Upload{GroupID: groupID, Content: mediatest.OpenLargeVideo(sizeBytes)}
				admin.Send(admin.NewUploadRequest(upload)).RequireStatus(201)
			})
		}
		uploads.Wait()
	}

	increaseMegabytes := readPeakResidentMegabytes(b) - baselineMegabytes
	b.ReportMetric(increaseMegabytes, "resident-MB-increase")
	require.Less(b, increaseMegabytes, 32.0)
}

func readPeakResidentMegabytes(b *testing.B) float64 {
	status, err := os.ReadFile("/proc/self/status")
	require.NoError(b, err)
	kilobytes, err := strconv.ParseFloat(string(regexp.MustCompile(`VmHWM:\s+(\d+) kB`).FindSubmatch(status)[1]), 64)
	require.NoError(b, err)
	return kilobytes / 1024
}
