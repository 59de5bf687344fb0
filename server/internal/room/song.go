package room

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"
)

// maxSearchResults equals the number of songs that the host may return for one search.
const maxSearchResults = 50

// CleanSong returns song with a title and an artist that are safe to store and show. The catalog
// id must reach the music service unchanged, so one that cannot be stored is rejected.
func CleanSong(song Song) (Song, error) {
	if song.CatalogID == "" || !utf8.ValidString(song.CatalogID) || strings.ContainsRune(song.CatalogID, 0) {
		return Song{}, reject(CodeInvalidRequest, "catalogId must be non-empty UTF-8 without NUL")
	}
	song.Title = cleanText(song.Title)
	song.Artist = cleanText(song.Artist)
	return song, nil
}

// MatchSongs returns, in the order given, up to 50 songs whose title and artist contain every
// word of term. It ignores case, accents and punctuation.
func MatchSongs(songs []Song, term string) []Song {
	matches := []Song{}
	words := strings.Fields(foldText(term))
	if len(words) == 0 {
		return matches
	}
	for _, song := range songs {
		if containsWords(foldText(song.Title+" "+song.Artist), words) {
			matches = append(matches, song)
		}
		if len(matches) == maxSearchResults {
			break
		}
	}
	return matches
}

func containsWords(text string, words []string) bool {
	for _, word := range words {
		if !strings.Contains(text, word) {
			return false
		}
	}
	return true
}

// buildMatchKey returns equal keys for one song on different albums. The key is empty, and
// matches nothing, if title has no letter or digit.
func buildMatchKey(title, artist string) string {
	foldedTitle := foldText(title)
	if foldedTitle == "" {
		return ""
	}
	return foldedTitle + "\n" + foldText(artist)
}

// foldText returns the words of text without case, accents and apostrophes, joined by spaces.
func foldText(text string) string {
	folded := strings.Map(func(character rune) rune {
		switch {
		case unicode.Is(unicode.Mn, character) || strings.ContainsRune("'‘’ʼ`", character):
			return -1
		case unicode.In(character, unicode.Letter, unicode.Number, unicode.Mc):
			return character
		default:
			return ' '
		}
	}, cases.Fold().String(norm.NFKD.String(text)))
	return strings.Join(strings.Fields(folded), " ")
}
